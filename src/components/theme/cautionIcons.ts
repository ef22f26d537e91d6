import type { Caution } from '../../hooks/operations/rules/cautions';
import type { IconName } from './Icon';

export const cautionIcons: Record<Caution, IconName> = {
  personal: 'account-outline',
  recent: 'clock-alert-outline',
  update: 'update',
  backup: 'backup-restore',
  synced: 'sync-alert',
  appOwned: 'apps',
  original: 'camera-outline',
  location: 'map-marker-question-outline',
  restorable: 'delete-restore',
  onKeepList: 'pin',
  filed: 'image-album',
  unsaved: 'content-save-alert-outline',
  favourite: 'heart',
  similar: 'approximately-equal',
  inSet: 'link-variant',
};
