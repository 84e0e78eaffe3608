<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW"/>

  <!-- Metro and the Firebase emulators serve plain HTTP. -->
  <application android:usesCleartextTraffic="true" tools:replace="android:usesCleartextTraffic">
    <meta-data android:name="firebase_crashlytics_collection_enabled" android:value="false"/>
  </application>
</manifest>
