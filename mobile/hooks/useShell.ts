import type { Shell } from '@/shell';
import { requiredContext } from './requiredContext';

export const [ShellContext, useShell] = requiredContext<Shell>('The shell');
