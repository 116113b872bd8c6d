<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/ic_launcher_weather_background" />
  <foreground android:drawable="@drawable/ic_launcher_weather_foreground" />
  <monochrome android:drawable="@drawable/ic_launcher_weather_foreground" />
</adaptive-icon>
