import type {
  AccountLocation,
  PairingCode,
  PairingStatus,
  TerminalResult,
} from '../TerminalService';
import { mapResult } from './squareErrors';
import { readAllPages, truncateText, type SquareClient } from './squareHttp';
import {
  deviceCodeResponseSchema,
  devicePageSchema,
  locationsResponseSchema,
  newDeviceCodeResponseSchema,
} from './squareSchemas';

const MAX_DEVICE_NAME_LENGTH = 128;

export async function listLocations(
  client: SquareClient,
): Promise<TerminalResult<AccountLocation[]>> {
  const result = await client.sendRequest({
    method: 'GET',
    path: '/v2/locations',
    schema: locationsResponseSchema,
  });
  return mapResult(result, ({ locations }) =>
    locations.flatMap(({ id, name, status, currency, capabilities }) => {
      // `capabilities` is optional, so its absence does not rule a location out.
      const canTakeCards = capabilities?.includes('CREDIT_CARD_PROCESSING') ?? true;
      if (status !== 'ACTIVE' || !canTakeCards || !currency) return [];
      return { id, name: name ?? 'Unnamed location', currency };
    }),
  );
}

export async function createPairingCode(
  client: SquareClient,
  request: { locationId: string; terminalName: string; idempotencyKey: string },
): Promise<TerminalResult<PairingCode>> {
  const result = await client.sendRequest({
    method: 'POST',
    path: '/v2/devices/codes',
    body: {
      idempotency_key: request.idempotencyKey,
      device_code: {
        name: truncateText(request.terminalName, MAX_DEVICE_NAME_LENGTH),
        product_type: 'TERMINAL_API',
        location_id: request.locationId,
      },
    },
    schema: newDeviceCodeResponseSchema,
  });
  return mapResult(result, ({ device_code: deviceCode }) => ({
    ref: deviceCode.id,
    code: deviceCode.code,
    lifetimeMs: Date.parse(deviceCode.pair_by) - Date.parse(deviceCode.created_at),
  }));
}

export async function getPairingStatus(
  client: SquareClient,
  ref: string,
): Promise<TerminalResult<PairingStatus>> {
  const result = await client.sendRequest({
    method: 'GET',
    path: `/v2/devices/codes/${encodeURIComponent(ref)}`,
    schema: deviceCodeResponseSchema,
  });
  return mapResult(result, ({ device_code: { status, device_id: deviceId } }): PairingStatus => {
    if (status === 'PAIRED' && deviceId) return { status: 'paired', deviceId };
    return { status: status === 'EXPIRED' ? 'expired' : 'waiting' };
  });
}

export async function getTerminalStatus(
  client: SquareClient,
  terminalId: string,
): Promise<TerminalResult<'online' | 'offline' | 'unknown'>> {
  const result = await readAllPages((cursor) =>
    client.sendRequest({
      method: 'GET',
      path: '/v2/devices',
      query: { cursor },
      schema: devicePageSchema,
    }),
  );
  return mapResult(result, (devices) => {
    // Checkouts address a terminal by serial number. The device's own `id` is opaque.
    const device = devices.find(({ attributes }) => attributes.manufacturers_id === terminalId);
    const category = device?.status?.category;
    if (category === 'AVAILABLE' || category === 'NEEDS_ATTENTION') return 'online';
    return category === 'OFFLINE' ? 'offline' : 'unknown';
  });
}
