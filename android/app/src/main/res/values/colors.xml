<resources>
  <color name="primary">#D20236</color>
  <color name="window_background">#FFFFFF</color>
  <color name="ic_launcher_background">#FFFFFF</color>
  <color name="ic_launcher_notes_background">#F7B928</color>
  <color name="ic_launcher_calculator_background">#25272B</color>
  <color name="ic_launcher_weather_background">#2F8FE8</color>
</resources>
