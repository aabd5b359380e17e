// The library ships the declarations of its compiled modules in a separate directory.
declare module 'react-native-android-widget/lib/commonjs/api/build-widget-tree.js' {
  export { buildWidgetTree } from 'react-native-android-widget/lib/typescript/api/build-widget-tree';
}
