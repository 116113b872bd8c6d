<resources>
  <string name="app_name_notes">Notes</string>
  <string name="app_name_calculator">Calculatrice</string>
  <string name="app_name_weather">Météo</string>
</resources>
