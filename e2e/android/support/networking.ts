/** Android's HTTP and WebSocket modules, on Node's sockets. React Native's JavaScript runs above. */
import { File } from 'expo-file-system';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { setNativeNetworkState } from '@/testing/nativeModules/netInfo';

interface NativeBody {
  string?: string;
  formData?: { fieldName: string; string?: string; uri?: string; name?: string; type?: string }[];
}

type HeaderList = [string, string][];

const { FormData: NodeFormData, WebSocket: NodeWebSocket } = globalThis;
const socketsById = new Map<number, WebSocket>();
const requestCompletions: Promise<void>[] = [];
const socketClosures: Promise<unknown>[] = [];
let hasNetwork = true;

export function setNetworkConnected(isConnected: boolean): void {
  hasNetwork = isConnected;
  setNativeNetworkState({ isConnected, isInternetReachable: isConnected });
}

async function createRequestBody({ string, formData }: NativeBody) {
  if (!formData) {
    return string;
  }
  const body = new NodeFormData();
  for (const { fieldName, string = '', uri, name, type } of formData) {
    if (uri) {
      body.append(fieldName, new Blob([await new File(uri).bytes()], { type }), name);
    } else {
      body.append(fieldName, string);
    }
  }
  return body;
}

async function sendRequest(
  method: string,
  url: string,
  requestId: number,
  headers: HeaderList,
  nativeBody: NativeBody,
) {
  try {
    const body = await createRequestBody(nativeBody);
    if (!hasNetwork) {
      throw new Error(`${method} ${url} has no network`);
    }
    // A pooled connection can be closed by the server's idle timeout just as it is reused.
    const response = await fetch(url, {
      method,
      headers: [...headers, ['Connection', 'close']],
      body,
    });
    const text = await response.text();
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [
      requestId,
      response.status,
      Object.fromEntries(response.headers),
      url,
    ]);
    DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, text]);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null]);
  } catch (error) {
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, String(error)]);
  }
}

function connectSocket(url: string, _protocols: unknown, _options: unknown, id: number) {
  const socket = new NodeWebSocket(url);
  socket.onopen = () => DeviceEventEmitter.emit('websocketOpen', { id });
  socket.onmessage = ({ data }) =>
    DeviceEventEmitter.emit('websocketMessage', { id, type: 'text', data });
  socket.onclose = ({ code, reason }) =>
    DeviceEventEmitter.emit('websocketClosed', { id, code, reason });
  socketsById.set(id, socket);
  socketClosures.push(
    new Promise((resolve) => {
      socket.addEventListener('close', resolve);
      socket.addEventListener('error', resolve);
    }),
  );
}

export async function waitForResponses(): Promise<void> {
  await Promise.all(requestCompletions);
}

export async function waitForConnectionsToClose(): Promise<void> {
  await Promise.all([...requestCompletions, ...socketClosures]);
}

/** Must run before axios loads, because axios looks for XMLHttpRequest only once. */
export function installNetworking(): void {
  Object.assign(NativeModules.Networking, {
    sendRequest: (...request: Parameters<typeof sendRequest>) =>
      requestCompletions.push(sendRequest(...request)),
  });
  Object.assign(NativeModules.WebSocketModule, {
    connect: connectSocket,
    send: (message: string, id: number) => socketsById.get(id)?.send(message),
    close: (_code: number, _reason: string, id: number) => socketsById.get(id)?.close(),
  });
  // On a phone React Native installs these at startup, which its Jest preset skips.
  Object.assign(globalThis, {
    FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
    WebSocket: jest.requireActual('react-native/Libraries/WebSocket/WebSocket').default,
    XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
  });
}
