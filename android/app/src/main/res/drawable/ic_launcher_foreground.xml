<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- A launcher shows only the middle 72 units of an adaptive icon. -->
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:scaleX="0.67"
        android:scaleY="0.67">
        <path
            android:fillColor="#2A1006"
            android:fillType="evenOdd"
            android:pathData="M54,22 A23,23 0,0 0,31 45 C31,61.5 54,87 54,87 C54,87 77,61.5 77,45 A23,23 0,0 0,54 22 Z M54,31.5 L57.9,40.2 L67.3,41.2 L60.2,47.5 L62.2,56.8 L54,52.1 L45.8,56.8 L47.8,47.5 L40.7,41.2 L50.1,40.2 Z" />
    </group>
</vector>
