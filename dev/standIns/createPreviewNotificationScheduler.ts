import type {
  LocalNotification,
  NotificationScheduler,
} from '../../src/services/notifications/NotificationScheduler';
import { FakeNotificationScheduler } from '../../test/fakes/FakeNotificationScheduler';

const BANNER_STYLE = `
  position: fixed; top: 8px; left: 8px; width: calc(100% - 16px); padding: 12px 16px;
  border: 0; border-radius: 16px; background: Canvas; color: CanvasText;
  box-shadow: 0 4px 16px rgb(0 0 0 / 35%); font: 14px/20px system-ui;
  text-align: left; white-space: pre-line`;

/** Shows an immediate notification as a banner, until it is tapped. */
class BannerNotificationScheduler extends FakeNotificationScheduler {
  override async presentNotification(notification: LocalNotification): Promise<void> {
    await super.presentNotification(notification);
    const banner = document.createElement('button');
    banner.style.cssText = BANNER_STYLE;
    banner.textContent = `${notification.title}\n${notification.body}`;
    banner.onclick = () => {
      banner.remove();
      this.tapNotification();
    };
    document.body.append(banner);
  }
}

/** The `notifications` parameter is `banner`, `askable`, `denied` or `failing`. */
export function createPreviewNotificationScheduler(
  parameters: URLSearchParams,
): NotificationScheduler {
  const mode = parameters.get('notifications');
  const Scheduler = mode === 'banner' ? BannerNotificationScheduler : FakeNotificationScheduler;
  const scheduler = new Scheduler(() => new Date());
  if (mode !== 'askable') scheduler.permission = mode === 'denied' ? 'blocked' : 'granted';
  scheduler.shouldFail = () => mode === 'failing';
  return scheduler;
}
