import type { PushGateway } from '@/services/pushGateway';

export interface PushGatewayHarness {
  pushGateway: PushGateway;
  /** Sends a message to the account, and resolves once it has reached the registered devices. */
  sendMessage(): Promise<void>;
}

/** The behaviour that the sync triggers need from every `PushGateway`. */
export function describePushGatewayContract(createHarness: () => PushGatewayHarness): void {
  describe('PushGateway contract', () => {
    function subscribeListener() {
      const harness = createHarness();
      const listener = jest.fn();
      return { ...harness, listener, unsubscribe: harness.pushGateway.onMessage(listener) };
    }

    it('delivers nothing before registration', async () => {
      const { sendMessage, listener } = subscribeListener();

      await sendMessage();

      expect(listener).not.toHaveBeenCalled();
    });

    it('delivers a message once, even after a repeated registration', async () => {
      const { pushGateway, sendMessage, listener } = subscribeListener();
      await pushGateway.register();
      await pushGateway.register();

      await sendMessage();

      expect(listener).toHaveBeenCalledTimes(1);
    });

    it('delivers nothing after unsubscribing', async () => {
      const { pushGateway, sendMessage, listener, unsubscribe } = subscribeListener();
      await pushGateway.register();
      unsubscribe();

      await sendMessage();

      expect(listener).not.toHaveBeenCalled();
    });
  });
}
