import type { NotificationMessage, PushGateway } from '../../src/services/types';

export interface RecordingPushGateway extends PushGateway {
  registerCallCount: number;
  /** The argument of each send call, rejected calls included. */
  sentMessages: NotificationMessage[];
}

export function createRecordingPushGateway(gateway: PushGateway): RecordingPushGateway {
  const recordingGateway: RecordingPushGateway = {
    registerCallCount: 0,
    sentMessages: [],
    register: () => {
      recordingGateway.registerCallCount += 1;
      return gateway.register();
    },
    send: (message) => {
      recordingGateway.sentMessages.push(message);
      return gateway.send(message);
    },
  };
  return recordingGateway;
}
