<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- The app makes no network call, but react-native-notify-kit merges this permission. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
