<resources>
    <string name="app_name">Online Form Manager</string>
</resources>
