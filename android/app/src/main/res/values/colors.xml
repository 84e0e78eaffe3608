<resources>
  <color name="app_background">#E4EEEA</color>
  <color name="app_primary">#0D7069</color>
</resources>
