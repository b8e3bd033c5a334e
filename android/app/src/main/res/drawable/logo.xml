<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FF7F50"
        android:pathData="M30,0 H78 A30,30 0,0 1,108 30 V78 A30,30 0,0 1,78 108 H30 A30,30 0,0 1,0 78 V30 A30,30 0,0 1,30 0 Z" />
    <path
        android:fillColor="#2A1006"
        android:fillType="evenOdd"
        android:pathData="M54,22 A23,23 0,0 0,31 45 C31,61.5 54,87 54,87 C54,87 77,61.5 77,45 A23,23 0,0 0,54 22 Z M54,31.5 L57.9,40.2 L67.3,41.2 L60.2,47.5 L62.2,56.8 L54,52.1 L45.8,56.8 L47.8,47.5 L40.7,41.2 L50.1,40.2 Z" />
</vector>
