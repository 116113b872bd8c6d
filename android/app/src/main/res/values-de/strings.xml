<resources>
  <string name="app_name_notes">Notizen</string>
  <string name="app_name_calculator">Rechner</string>
  <string name="app_name_weather">Wetter</string>
</resources>
