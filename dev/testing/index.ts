export { createTestServices } from './createTestServices';
export { emitLiveEvent } from './FakeWebSocket';
export { renderApp } from './renderApp';
export { startTestServer } from './testServer';
