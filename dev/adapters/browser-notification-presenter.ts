import type { PushMessage } from "@awning/contract";
import type { NotificationPresenter } from "@awning/mobile/src/adapters/notification-presenter";
import type { PushMessageHandler } from "@awning/mobile/src/adapters/push-gateway";

const FADE_OUT_TIMING = { delay: 6_000, duration: 180 };

const FRAME_STYLE = `position: fixed; inset: 8px 0 auto; z-index: 1000; margin: auto; border: 0;
  width: min(100% - 16px, 420px); height: 84px; border-radius: 18px; background: #33363b;
  box-shadow: 0 8px 24px #0005`;

const BANNER_HTML = `<!doctype html><html lang="en"><title>Push notification</title>
<style>
  button { position: fixed; inset: 0; width: 100%; padding: 0 16px; border: 0; background: #33363b;
    color: #fff; font: 14px/20px system-ui, sans-serif; text-align: left; cursor: pointer }
  button > * { display: block; overflow: hidden; text-overflow: ellipsis; white-space: nowrap }
  small { color: #c5c9cf }
</style>
<button><small>Awning · now</small><strong></strong><span></span></button>`;

/** A frame keeps the banner out of the app's document, as a system notification is. */
function createBanner({ title, body }: PushMessage, onPress: () => void): HTMLIFrameElement {
  const frame = document.createElement("iframe");
  frame.title = "Push notification";
  frame.style.cssText = FRAME_STYLE;
  frame.srcdoc = BANNER_HTML;
  frame.addEventListener("load", () => {
    frame.contentDocument?.querySelector("strong")?.append(title);
    frame.contentDocument?.querySelector("span")?.append(body);
    frame.contentDocument?.addEventListener("click", onPress);
    frame.animate({ opacity: 0 }, FADE_OUT_TIMING).onfinish = () => frame.remove();
  });
  return frame;
}

/** Imitates the system's notification banner, since expo-notifications cannot display on the web. */
export function createBrowserNotificationPresenter(): NotificationPresenter {
  let responseHandler: PushMessageHandler | undefined;
  let banner: HTMLIFrameElement | undefined;
  return {
    requestPermission: () => Promise.resolve(),
    displayMessage(message) {
      banner?.remove();
      banner = createBanner(message, () => {
        banner?.remove();
        responseHandler?.(message);
      });
      document.body.append(banner);
      return Promise.resolve();
    },
    addResponseListener(handler) {
      responseHandler = handler;
      return () => (responseHandler = undefined);
    },
    dismissMessages() {
      banner?.remove();
      return Promise.resolve();
    },
  };
}
