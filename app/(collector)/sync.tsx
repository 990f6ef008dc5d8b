export { SyncQueueScreen as default } from '@/components/sync/SyncQueueScreen';
