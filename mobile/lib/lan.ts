import type { Lan } from '@hitherly/core';
import NativeLan from '../modules/lan';
import { createLan } from './localNetwork/lan';
import { localNetworks } from './network';

export const lan: Lan = createLan(NativeLan, localNetworks);
