<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="100"
  android:viewportHeight="100">
  <group android:pivotX="50" android:pivotY="50" android:scaleX="0.48" android:scaleY="0.48">
    <path android:pathData="M24 10h52a8 8 0 0 1 8 8v50L62 90H24a8 8 0 0 1-8-8V18a8 8 0 0 1 8-8Z" android:fillColor="#FFFFFF" />
    <path android:pathData="M84 68 62 90V76a8 8 0 0 1 8-8Z" android:fillColor="#FCE3A2" />
    <path android:pathData="M30 31h40M30 46h40M30 61h20" android:strokeColor="#A9A9AE" android:strokeWidth="5" android:strokeLineCap="round" />
  </group>
</vector>
