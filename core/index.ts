export type * from './api';
export { canCancel, isUnfinished } from './delivery/transfer';
export type { Progress, Transfer, TransferKind, TransferState } from './delivery/transfer';
export { ROUTE_NAMES, ROUTES } from './links/status';
export type { DownReason, LinkStatus, Route } from './links/status';
export type * from './platform';
export { messageOf, Refusal } from './refusal';
export { startHitherly } from './start';
