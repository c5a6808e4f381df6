<resources>
    <string name="app_name">Lucerna</string>
</resources>
