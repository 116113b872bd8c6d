<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="100"
  android:viewportHeight="100">
  <path android:pathData="M41.9 58.1L11.7 52.1L7.3 47.8L13.3 47.1L9.6 42.3L15.6 42.3L12.5 37.1L18.6 37.9Z" android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeWidth="2.4" android:strokeLineJoin="round" />
  <path android:pathData="M58.1 58.1L81.4 37.9L87.5 37.1L84.4 42.3L90.4 42.3L86.7 47.1L92.7 47.8L88.3 52.1Z" android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeWidth="2.4" android:strokeLineJoin="round" />
  <path android:pathData="M45.1 54.5L18.6 31.2L17.0 24.5L23.4 26.9L22.8 20.1L28.8 23.5L29.1 16.6L34.6 20.8Z" android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeWidth="2.4" android:strokeLineJoin="round" />
  <path android:pathData="M54.9 54.5L65.4 20.8L70.9 16.6L71.2 23.5L77.2 20.1L76.6 26.9L83.0 24.5L81.4 31.2Z" android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeWidth="2.4" android:strokeLineJoin="round" />
  <path android:pathData="M50.0 53.0L38.9 15.8L41.6 8.7L46.3 14.6L50.0 8.0L53.7 14.6L58.4 8.7L61.1 15.8Z" android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeWidth="2.4" android:strokeLineJoin="round" />
  <path android:pathData="M39 63l6.5 2L50 60l4.5 5L61 63c0 9-4 14-8 17-1 6-5 11-11 13 3-4 5-8 5-13-4-3-8-8-8-17Z" android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeWidth="2.4" android:strokeLineJoin="round" />
</vector>
