<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="100"
  android:viewportHeight="100">
  <group android:pivotX="50" android:pivotY="50" android:scaleX="0.48" android:scaleY="0.48">
    <path android:pathData="M44,38a21,21 0 1 0 42,0a21,21 0 1 0 -42,0Z" android:fillColor="#FFD23F" />
    <path android:pathData="M26 80a16 16 0 0 1-2-31.900A21 21 0 0 1 64.500 50 15 15 0 1 1 68 80Z" android:fillColor="#FFFFFF" />
  </group>
</vector>
