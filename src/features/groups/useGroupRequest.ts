export { useOnlineWrite as useGroupRequest } from '@/services/sync/useOnlineWrite';
