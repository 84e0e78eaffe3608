<resources>
  <color name="app_background">#0E1918</color>
  <color name="app_primary">#74CFC2</color>
</resources>
