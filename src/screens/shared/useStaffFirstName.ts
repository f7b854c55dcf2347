import { getStaffName } from '../../domain/staff';
import { getFirstName } from '../../domain/text';
import { useShop } from '../../state/useShop';

export function useStaffFirstName(staffId: string): string {
  return useShop(({ staff }) => getFirstName(getStaffName(staff, staffId)));
}
