import { install } from 'react-native-quick-crypto';

// Hermes has no `crypto`, which uuid needs. The entry imports this file first.
install();
