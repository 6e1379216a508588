import { useQuery } from '@tanstack/react-query';
import { getGroup } from '../../services/groups';
import { queryKeys } from '../../services/queryKeys';

export function useGroup(groupId) {
    return useQuery({ queryKey: queryKeys.group(groupId), queryFn: () => getGroup(groupId) });
}
