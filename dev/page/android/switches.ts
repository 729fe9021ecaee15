import type { Grant } from '@hitherly/mobile/shell';
import type { IconName } from '../kit/Icon';

interface Named {
  label: string;
  icon: IconName;
}

export const RADIOS = ['wifi', 'bluetooth', 'internet'] as const;

export const SETTINGS = {
  wifi: { label: 'Wi-Fi', icon: 'wifi' },
  bluetooth: { label: 'Bluetooth', icon: 'bluetooth' },
  internet: { label: 'Internet', icon: 'public' },
  accessibility: { label: 'Use Hitherly Auto-copy', icon: 'accessibility-new' },
  notificationAccess: { label: 'Allow notification access', icon: 'mark-chat-unread' },
} satisfies Record<string, Named>;

export const GRANTS: Record<Grant, Named & { question: string }> = {
  camera: { label: 'Camera', icon: 'photo-camera', question: 'Allow Hitherly to use the camera?' },
  nearby: { label: 'Nearby devices', icon: 'radar', question: 'Allow Hitherly to find and connect to nearby devices?' },
  notifications: { label: 'Notifications', icon: 'notifications', question: 'Allow Hitherly to notify you?' },
  battery: { label: 'Unrestricted battery', icon: 'battery-full', question: 'Let Hitherly run in the background?' },
  tile: { label: 'Quick Settings tile', icon: 'grid-view', question: 'Let Hitherly add its tile to Quick Settings?' },
};
