<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="100"
  android:viewportHeight="100">
  <group android:pivotX="50" android:pivotY="50" android:scaleX="0.48" android:scaleY="0.48">
    <path android:pathData="M21,11h17a10,10 0 0 1 10,10v17a10,10 0 0 1 -10,10h-17a10,10 0 0 1 -10,-10v-17a10,10 0 0 1 10,-10Z" android:fillColor="#5A5E66" />
    <path android:pathData="M62,11h17a10,10 0 0 1 10,10v17a10,10 0 0 1 -10,10h-17a10,10 0 0 1 -10,-10v-17a10,10 0 0 1 10,-10Z" android:fillColor="#5A5E66" />
    <path android:pathData="M21,52h17a10,10 0 0 1 10,10v17a10,10 0 0 1 -10,10h-17a10,10 0 0 1 -10,-10v-17a10,10 0 0 1 10,-10Z" android:fillColor="#5A5E66" />
    <path android:pathData="M62,52h17a10,10 0 0 1 10,10v17a10,10 0 0 1 -10,10h-17a10,10 0 0 1 -10,-10v-17a10,10 0 0 1 10,-10Z" android:fillColor="#2F9E8F" />
    <path android:pathData="M21.5 29.5h16M29.5 21.5v16M62.5 29.5h16M23.5 64.5l12 12M35.5 64.5l-12 12M62.5 66h16M62.5 75h16" android:strokeColor="#FFFFFF" android:strokeWidth="3.6" android:strokeLineCap="round" />
  </group>
</vector>
