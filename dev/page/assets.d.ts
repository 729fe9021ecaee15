declare module '*.css';

declare module '@hitherly/mobile/assets/icon.png' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}
