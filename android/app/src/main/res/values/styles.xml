<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorAccent">@color/primary</item>
    <item name="colorPrimary">@color/primary</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:windowBackground">@color/window_background</item>
  </style>

  <!-- Android 12 and later draw the launcher icon instead of windowBackground. -->
  <style name="SplashTheme" parent="AppTheme">
    <item name="android:windowBackground">@drawable/splash</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/window_background</item>
  </style>
</resources>
