<resources>
  <string name="app_name_notes">الملاحظات</string>
  <string name="app_name_calculator">الحاسبة</string>
  <string name="app_name_weather">الطقس</string>
</resources>
