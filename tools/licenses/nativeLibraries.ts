type NativeLibrary = [
  name: string,
  /** An SPDX identifier, or `ANDROID_SDK_LICENSE`. */
  license: string,
  copyrightHolder: string,
  /** Prefixes of the ids from `listNativeDependencies` that are this library or depend on it. */
  dependencyPrefixes: string[],
];

export const ANDROID_SDK_LICENSE = 'Android Software Development Kit License';

/** The libraries that Gradle, CocoaPods and Swift Package Manager link. The rows are model-labelled. */
// prettier-ignore
export const NATIVE_LIBRARIES: NativeLibrary[] = [
  ['AndroidSVG', 'Apache-2.0', 'Paul LeBeau, Cave Rock Software Ltd.', ['com.caverock']],
  ['AndroidX', 'Apache-2.0', 'The Android Open Source Project', ['androidx.', 'libs.androidx']],
  ['Apache Commons Codec and IO', 'Apache-2.0', 'The Apache Software Foundation', ['commons-codec', 'commons-io']],
  ['APNG4Android', 'Apache-2.0', 'Zhou Pengfei', ['com.github.penfeizhou.android.animation']],
  ['Boost', 'BSL-1.0', 'The Boost contributors', ['boost']],
  ['Brotli', 'MIT', 'The Brotli Authors', ['org.brotli']],
  ['dav1d', 'BSD-2-Clause', 'VideoLAN and dav1d authors', ['libavif']],
  ['double-conversion', 'BSD-3-Clause', 'The V8 project authors', ['DoubleConversion']],
  ['EventBus', 'Apache-2.0', 'Markus Junginger, greenrobot', ['org.greenrobot']],
  ['fast_float', 'MIT', 'The fast_float authors', ['fast_float']],
  ['fbjni', 'Apache-2.0', 'Meta Platforms, Inc. and affiliates', ['libs.fbjni']],
  ['fmt', 'MIT', 'Victor Zverovich and {fmt} contributors', ['fmt']],
  ['Folly', 'Apache-2.0', 'Meta Platforms, Inc. and affiliates', ['RCT-Folly']],
  ['Fresco', 'MIT', 'Meta Platforms, Inc. and affiliates', ['com.facebook.fresco', 'libs.fresco']],
  ['Glide', 'BSD-2-Clause', 'Google, Inc.; Bump Technologies, Inc.', ['com.github.bumptech.glide']],
  ['Glide Transformations', 'Apache-2.0', 'Wasabeef', ['jp.wasabeef']],
  ['glog', 'BSD-3-Clause', 'Google Inc.', ['glog']],
  ['Google Play Billing Library', ANDROID_SDK_LICENSE, 'Google LLC', ['io.github.hyochan.openiap']],
  ['Google Play Install Referrer', ANDROID_SDK_LICENSE, 'Google LLC', ['com.android.installreferrer']],
  ['Google Play services', ANDROID_SDK_LICENSE, 'Google LLC', ['com.google.android.gms']],
  ['Gson', 'Apache-2.0', 'Google Inc.', ['com.google.code.gson']],
  ['Guava', 'Apache-2.0', 'The Guava Authors', ['com.google.guava']],
  ['Hermes', 'MIT', 'Meta Platforms, Inc. and affiliates', ['hermes-engine']],
  ['Infer annotations', 'MIT', 'Meta Platforms, Inc. and affiliates', ['libs.infer']],
  ['javax.inject', 'Apache-2.0', 'The JSR-330 Expert Group', ['libs.javax']],
  ['JSR 305 annotations', 'Apache-2.0', 'The JSR-305 Expert Group', ['libs.jsr305']],
  ['Kotlin and kotlinx.coroutines', 'Apache-2.0', 'JetBrains s.r.o. and contributors', ['org.jetbrains.kotlin']],
  ['libavif', 'BSD-2-Clause', 'Joe Drago', ['libavif']],
  ['libwebp', 'BSD-3-Clause', 'Google Inc.', ['SDWebImageWebPCoder']],
  ['LiteRT (TensorFlow Lite)', 'Apache-2.0', 'The TensorFlow Authors', ['com.google.ai.edge.litert', 'TensorFlowLiteC']],
  ['MapLibre Native', 'BSD-2-Clause', 'MapLibre contributors; MapTiler.com; Mapbox', ['org.maplibre.gl', 'MapLibre']],
  ['Material Components for Android', 'Apache-2.0', 'The Android Open Source Project', ['com.google.android.material']],
  ['OkHttp', 'Apache-2.0', 'Square, Inc.', ['com.squareup.okhttp3', 'libs.okhttp3']],
  ['Okio', 'Apache-2.0', 'Square, Inc.', ['com.squareup.okio', 'libs.okio']],
  ['OpenIAP', 'MIT', 'hyochan', ['io.github.hyochan.openiap', 'openiap']],
  ['Pika', 'MIT', 'Łukasz Kosmaty', ['io.github.lukmccall.pika']],
  ['SDWebImage and its coders', 'MIT', 'Olivier Poitrey and the SDWebImage contributors', ['SDWebImage']],
  ['SocketRocket', 'BSD-3-Clause', 'Facebook, Inc.', ['React-Core']],
  ['SoLoader', 'Apache-2.0', 'Meta Platforms, Inc. and affiliates', ['libs.soloader']],
  ['Yoga', 'MIT', 'Meta Platforms, Inc. and affiliates', ['com.facebook.yoga', 'libs.yoga', 'Yoga']],
  ['Zstandard', 'BSD-3-Clause', 'Meta Platforms, Inc. and affiliates', ['com.squareup.zstd']],
  ['zstd-kmp', 'Apache-2.0', 'Square, Inc.', ['com.squareup.zstd']],
];

/** Prefixes of the dependency ids that need no row. */
export const EXEMPT_DEPENDENCY_PREFIXES = [
  // Parts of npm packages, which have their own entries.
  'app.notifee',
  'com.facebook.react',
  'Expo',
  'io.github.react-native-async-storage',
  'NotifeeCore',
  'RCTRequired',
  'RCTTypeSafety',
  'React',
  'react-native-safe-area-context',
  'RNNotifeeCore',
  'RNWorklets',
  'UMAppLoader',
  // Linked only under a build option that the projects do not set.
  'com.google.firebase',
  'OnsideKit',
];
