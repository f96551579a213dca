export * from './generated/@tanstack/react-query.gen';
export { client } from './generated/client.gen';
export * from './generated/sdk.gen';
export type * from './generated/types.gen';
