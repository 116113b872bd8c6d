<resources>
  <string name="app_name" translatable="false">Carnation</string>
  <string name="app_name_notes">Notes</string>
  <string name="app_name_calculator">Calculator</string>
  <string name="app_name_weather">Weather</string>
</resources>
