<resources>
  <string name="app_name_notes">Notas</string>
  <string name="app_name_calculator">Calculadora</string>
  <string name="app_name_weather">Tiempo</string>
</resources>
