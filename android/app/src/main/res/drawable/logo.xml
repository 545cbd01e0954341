<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.72" android:scaleY="0.72">
        <path android:fillColor="#FFFFFF" android:pathData="M47 26h5L38 82H24z" />
        <path android:fillColor="#FFFFFF" android:pathData="M56 26h5l23 56H70z" />
        <path android:fillColor="#10B981" android:pathData="M25 58h58a3 3 0 0 1 0 6H25a3 3 0 0 1 0 -6z" />
    </group>
</vector>
