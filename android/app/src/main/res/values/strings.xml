<resources>
    <string name="app_name">OnlineFormManager</string>
</resources>
