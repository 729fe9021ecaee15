import 'expo';
import { createRoot } from 'react-dom/client';
import { applyPalette } from './page/kit/palette';

applyPalette();
const root = createRoot(document.getElementById('root') as HTMLElement);

// One build serves two documents: the page, and the phone that it shows in a frame.
const loading = location.pathname === '/phone' ? import('./page/android/show') : import('./page/show');
void loading.then(({ show }) => show(root));
