export type Scene = 'clear' | 'mixed' | 'overcast' | 'heat' | 'storm' | 'frost';
