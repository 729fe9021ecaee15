import type { Root } from 'react-dom/client';
import { watchDesk } from './desk';
import { Page } from './Page';

export function show(root: Root): void {
  watchDesk();
  root.render(<Page />);
}
