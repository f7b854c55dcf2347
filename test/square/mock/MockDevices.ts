import { MINUTE_MS, type MockState } from './MockState';
import {
  checkLengths,
  createErrorResponse,
  createOkResponse,
  createPageResponse,
  NOT_FOUND,
  type MockResponse,
} from './protocol';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;

interface DeviceCodeRecord {
  id: string;
  name?: string;
  code: string;
  product_type: string;
  location_id: string;
  status: 'UNPAIRED' | 'PAIRED' | 'EXPIRED';
  device_id?: string;
  pair_by?: string;
  created_at: string;
}

export interface DeviceCodeRequestBody {
  idempotency_key: string;
  device_code: { name?: string; product_type: string; location_id: string };
}

export class MockDevices {
  private readonly codes = new Map<string, DeviceCodeRecord>();

  constructor(private readonly state: MockState) {}

  /** Types `code` on the terminal whose serial number is `deviceId`. */
  enterPairingCode(code: string, deviceId: string): void {
    this.state.runDueEvents();
    const record = [...this.codes.values()].find((candidate) => candidate.code === code);
    if (record?.status !== 'UNPAIRED') return;
    Object.assign(record, { status: 'PAIRED', device_id: deviceId, pair_by: undefined });
    this.addDevice(deviceId, record.location_id);
  }

  addDevice(deviceId: string, locationId: string): void {
    this.state.devices.set(deviceId, { locationId, isOnline: true });
  }

  /** The device's code still reads PAIRED afterwards. */
  signOutDevice(deviceId: string): void {
    this.state.devices.delete(deviceId);
  }

  setOnline(deviceId: string, isOnline: boolean): void {
    this.state.runDueEvents();
    const device = this.state.devices.get(deviceId);
    if (!device) throw new Error(`deviceId ${deviceId} is not paired.`);
    device.isOnline = isOnline;
  }

  createDeviceCode(body: DeviceCodeRequestBody, merchantId: string): MockResponse {
    const { name, location_id: locationId } = body.device_code;
    const lengthError = checkLengths([
      [body.idempotency_key, 128],
      [name, 128],
    ]);
    if (lengthError) return lengthError;
    if (!this.state.findLocation(locationId, merchantId)) {
      return createErrorResponse(400, 'INVALID_VALUE');
    }
    return this.state.runIdempotently(`${merchantId}:device_code`, body, () => {
      const id = this.state.createId('DEVICECODE');
      const record: DeviceCodeRecord = {
        ...body.device_code,
        id,
        code: Array.from(id.slice(-6), (digit) => 'KPWRTMHDNV'[Number(digit)]).join(''),
        status: 'UNPAIRED',
        created_at: this.state.getTimestamp(),
        pair_by: this.state.getTimestamp(CODE_LIFETIME_MS),
      };
      this.codes.set(id, record);
      this.state.scheduleEvent(CODE_LIFETIME_MS, () => {
        if (record.status === 'UNPAIRED') record.status = 'EXPIRED';
      });
      return createOkResponse({ device_code: record });
    });
  }

  getDeviceCode(id: string, merchantId: string): MockResponse {
    const record = this.state.findRecord(this.codes, id, merchantId);
    return record ? createOkResponse({ device_code: record }) : NOT_FOUND;
  }

  listDevices(query: URLSearchParams, merchantId: string): MockResponse {
    const devices = [...this.state.devices]
      .filter(([, { locationId }]) => this.state.findLocation(locationId, merchantId))
      .map(([deviceId, { isOnline }]) => ({
        id: `device:${deviceId}`,
        status: { category: isOnline ? 'AVAILABLE' : 'OFFLINE' },
        attributes: { type: 'TERMINAL', manufacturer: 'Square', manufacturers_id: deviceId },
      }));
    return createPageResponse('devices', devices, query.get('cursor'), this.state.maxPageSize);
  }
}
