<!-- The tree and stream of assets/icon/monochrome.svg. Android uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="56"
  android:viewportHeight="56">
  <group android:translateX="-26" android:translateY="-26">
    <path android:fillColor="#FFFFFF" android:pathData="M50.5,65 C51.8,61 52,56 52,48 h4 c0,8 0.2,13 1.5,17 z"/>
    <path android:fillColor="#FFFFFF" android:pathData="M43,40 a11,11 0 1,1 22,0 a11,11 0 1,1 -22,0 z"/>
    <path android:fillColor="#FFFFFF" android:pathData="M36.7,48.5 a8,8 0 1,1 16,0 a8,8 0 1,1 -16,0 z"/>
    <path android:fillColor="#FFFFFF" android:pathData="M54.8,48 a8.5,8.5 0 1,1 17,0 a8.5,8.5 0 1,1 -17,0 z"/>
    <path
      android:pathData="M36,70 q4.5,-3 9,0 t9,0 t9,0 t9,0 M45,76.5 q4.5,3 9,0 t9,0"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeWidth="2.8"/>
  </group>
</vector>
