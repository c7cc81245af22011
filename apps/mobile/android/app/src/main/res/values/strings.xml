<resources>
    <string name="app_name">Kkachi</string>
</resources>
