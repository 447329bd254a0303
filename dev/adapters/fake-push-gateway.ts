import type {
  PushGateway,
  PushMessageHandler,
  PushPermission,
} from "@awning/mobile/src/adapters/push-gateway";

interface FakePushGateway extends PushGateway {
  /** Delivers a message to the app, as a vendor would. */
  emitMessage: PushMessageHandler;
}

export function createFakePushGateway(
  deviceToken: string | Promise<string>,
  permission: PushPermission = "granted",
): FakePushGateway {
  const handlers = new Set<PushMessageHandler>();
  return {
    register: () => Promise.resolve(deviceToken),
    permission: () => Promise.resolve(permission),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emitMessage(message) {
      for (const handler of handlers) handler(message);
    },
  };
}
