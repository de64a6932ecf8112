<!-- A globe with the app icon's signal. Android draws only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,3a9,9 0,1 0,9 9M3,12h18M12,3c-5,5 -5,13 0,18c2.5,-2.5 3.75,-5.75 3.75,-9"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.8" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M15,6a3,3 0,1 0,6 0a3,3 0,1 0,-6 0" />
</vector>
