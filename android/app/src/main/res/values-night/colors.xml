<resources>
  <color name="primary">#FF6B8B</color>
  <color name="window_background">#121212</color>
</resources>
