<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/ic_launcher_notes_background" />
  <foreground android:drawable="@drawable/ic_launcher_notes_foreground" />
  <monochrome android:drawable="@drawable/ic_launcher_notes_foreground" />
</adaptive-icon>
