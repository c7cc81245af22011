export * from './dDay';
export * from './kst';
export * from './memoLength';
export * from './normalizeMemoText';
export * from './savedOrder';
export * from './searchText';
