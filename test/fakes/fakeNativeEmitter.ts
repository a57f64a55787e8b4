import { EventEmitter } from 'node:events';

/** The event methods of an Expo native module or shared object. */
export class FakeNativeEmitter {
  private readonly emitter = new EventEmitter();

  addListener(eventName: string, listener: (event: never) => void) {
    this.emitter.on(eventName, listener as (event: unknown) => void);
    return { remove: () => this.emitter.off(eventName, listener as (event: unknown) => void) };
  }

  emit(eventName: string, event: unknown = null) {
    this.emitter.emit(eventName, event);
  }
}
