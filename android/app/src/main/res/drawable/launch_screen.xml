<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/brand" />
    <item android:drawable="@drawable/logo" android:gravity="center" android:width="200dp" android:height="200dp" />
</layer-list>
