import type {
  LocalNotification,
  LocalNotifications,
  PermissionStatus,
} from '../../../src/device/Device';
import './notifications.css';

// Private windows refuse the Notification API, so this draws its own prompt and banner.

const PERMISSION_KEY = 'notification-permission';
const BANNER_DURATION_MS = 8000;

// `/?notification=/u/<id>` stands in for a launch by a press on a notification.
const initialPath = new URLSearchParams(location.search).get('notification');

const pressListeners = new Set<(path: string) => void>();

async function getPermissionStatus(): Promise<PermissionStatus> {
  const status = localStorage.getItem(PERMISSION_KEY);
  return status === 'granted' || status === 'denied' ? status : 'undetermined';
}

async function requestPermission(): Promise<PermissionStatus> {
  const dialog = document.createElement('dialog');
  dialog.id = 'permission-prompt';
  dialog.ariaLabel = 'Notification permission';
  dialog.innerHTML = `
    <p>Allow Bambalina to send you notifications?</p>
    <form method="dialog">
      <button value="denied">Don’t allow</button>
      <button value="granted">Allow</button>
    </form>`;
  document.body.append(dialog);
  dialog.showModal();
  await new Promise(resolve => dialog.addEventListener('close', resolve));
  dialog.remove();
  if (dialog.returnValue) {
    localStorage.setItem(PERMISSION_KEY, dialog.returnValue);
  }
  return getPermissionStatus();
}

/** Stands in for a visit to the system's settings and the return to the app. */
export async function openPermissionSettings(): Promise<void> {
  await requestPermission();
  document.dispatchEvent(new Event('visibilitychange'));
}

async function displayBanner({title, body, path}: LocalNotification) {
  const heading = document.createElement('strong');
  heading.textContent = title;
  const banner = document.createElement('button');
  banner.id = 'notification-banner';
  banner.append(heading, body);
  banner.addEventListener('click', () => {
    banner.remove();
    pressListeners.forEach(listener => listener(path));
  });
  document.getElementById(banner.id)?.remove();
  document.body.append(banner);

  // The push usually comes from another window, so the banner waits to be seen.
  const scheduleRemoval = () =>
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  if (document.hasFocus()) {
    scheduleRemoval();
  } else {
    window.addEventListener('focus', scheduleRemoval, {once: true});
  }
}

export const notifications: LocalNotifications = {
  getPermissionStatus,
  requestPermission,
  display: displayBanner,
  getInitialPath: async () => initialPath,
  onPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
