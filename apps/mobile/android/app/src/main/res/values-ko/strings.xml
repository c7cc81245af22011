<resources>
    <string name="app_name">까치</string>
</resources>
