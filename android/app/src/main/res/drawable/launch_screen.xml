<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/brand" />
    <item
        android:width="192dp"
        android:height="192dp"
        android:drawable="@drawable/ic_mark"
        android:gravity="center" />
</layer-list>
