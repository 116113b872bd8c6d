<!-- For notifications while a neutral launcher icon is selected. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="100"
  android:viewportHeight="100">
  <path android:pathData="M25,50a25,25 0 1 0 50,0a25,25 0 1 0 -50,0Z" android:fillColor="#FFFFFF" />
</vector>
