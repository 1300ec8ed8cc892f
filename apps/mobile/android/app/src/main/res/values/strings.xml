<resources>
    <string name="app_name">Natural Hair</string>
</resources>
