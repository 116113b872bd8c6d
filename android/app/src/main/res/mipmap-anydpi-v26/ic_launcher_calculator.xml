<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/ic_launcher_calculator_background" />
  <foreground android:drawable="@drawable/ic_launcher_calculator_foreground" />
  <monochrome android:drawable="@drawable/ic_launcher_calculator_foreground" />
</adaptive-icon>
